import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getPrivacyStatement } from '@/screens/app/settings/privacy-statement';

test('docs/privacy.md has the text of the Privacy screen', () => {
  const markdown = readFileSync(path.join(__dirname, '../../../docs/privacy.md'), 'utf8');
  const blocks = markdown
    .trim()
    .split('\n\n')
    .map((block) => block.replaceAll('\n', ' '));
  const { summary, sections } = getPrivacyStatement('Google Health');

  expect(blocks).toEqual([
    '# Privacy',
    summary,
    ...sections.flatMap(({ title, paragraphs }) => [`## ${title}`, ...paragraphs]),
  ]);
});
