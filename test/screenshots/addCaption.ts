import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const FONT = readFileSync(resolve(__dirname, '../../src/assets/fonts/Inter-SemiBold.ttf'), 'base64');

/** Returns a new page with a framed screenshot of `appPage` under a caption. */
export default async function addCaption(appPage, { caption, detail }) {
    const screenshot = (await appPage.screenshot()).toString('base64');
    const page = await appPage.context().newPage();
    await page.setContent(`
        <meta name="viewport" content="width=device-width">
        <style>
            @font-face { font-family: Caption; src: url(data:font/ttf;base64,${FONT}); }
            body {
                height: 100vh; margin: 0; display: flex; flex-direction: column; align-items: center; justify-content: center;
                background: #0b2530; font-family: Caption;
            }
            h1 { margin: 0; color: #fff; font-size: min(6.2vw, 5.5vh); font-weight: normal; }
            p { margin: 0.8vh 0 2.2vh; color: #2ec5f0; font-size: min(4vw, 3vh); }
            img { height: 81vh; border: 1px solid #3a5560; border-radius: 12px; }
        </style>
        <h1>${caption}</h1><p>${detail}</p><img src="data:image/png;base64,${screenshot}">
    `);
    await page.evaluate(() => document.fonts.ready);
    return page;
}
