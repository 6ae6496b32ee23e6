import { readFileSync } from 'node:fs';
import en from './lang/en/locale.json';

test('the app shows the privacy policy that is published', () => {
    const published = readFileSync('docs/privacy-policy.md', 'utf8').split(/\n+/).slice(1, -1).map((line) => line.replace('## ', ''));
    expect(en['privacy-text'].split(/\n+/)).toEqual(published);
});
