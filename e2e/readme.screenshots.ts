import sharp from 'sharp';

import { demoTest as test, signInToDemo, waitUntilLoaded } from './support/demo-company';

const pictures = [
  { name: 'dashboard', account: 'guard', path: '/', colorScheme: 'dark' },
  { name: 'documents', account: 'guard', path: '/documents', colorScheme: 'light' },
  { name: 'board', account: 'manager', path: '/manage/plan', colorScheme: 'light' },
];

for (const { name, account, ...options } of pictures) {
  test(`docs/images/${name}.png`, async ({ server, openApp }) => {
    const page = await openApp(await signInToDemo(server, account), options);
    await waitUntilLoaded(page);

    await sharp(await page.screenshot())
      .png({ palette: true })
      .toFile(`docs/images/${name}.png`);
  });
}
