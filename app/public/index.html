<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0E1B33" />
    <title>Staff Shifts</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/icon-192.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0e1b33;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: 'Loading Staff Shifts…';
        margin: auto;
        color: white;
        font:
          18px system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Staff Shifts needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
