import type { Sharing } from '@/file-ports';

export const browserSharing: Sharing = {
  saveFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    return Promise.resolve();
  },

  printHtml(html) {
    const frame = Object.assign(document.createElement('iframe'), {
      srcdoc: html,
      title: 'Print preview',
    });
    // Not `display: none`, which Firefox prints as an empty page.
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.onload = () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    };
    document.body.append(frame);
    return Promise.resolve();
  },
};
