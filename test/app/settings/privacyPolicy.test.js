import { readFile } from 'node:fs/promises';
import { PRIVACY_POLICY } from '../../../app/settings/privacyPolicy.js';

test('PRIVACY_POLICY.md has the text that the app shows', async () => {
    const markdown = await readFile(new URL('../../../PRIVACY_POLICY.md', import.meta.url), 'utf8');
    const paragraphs = markdown
        .trim()
        .split(/\n\s*\n/)
        .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
    const { title, overline, sections } = PRIVACY_POLICY;
    expect(paragraphs).toEqual([
        `# ${title}`,
        overline,
        ...sections.flatMap(({ heading, text }) => [`## ${heading}`, text]),
    ]);
});
