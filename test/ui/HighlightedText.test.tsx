import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { HighlightedText, HighlightQueryContext } from '../../src/ui/HighlightedText';

async function renderLine(content) {
  await render(<Text testID="line">{content}</Text>);
  return screen.getByTestId('line');
}

function listMatches(line) {
  return line.children
    .filter((child) => typeof child !== 'string')
    .flatMap(({ children }) => children);
}

test.each([
  ['word prefixes in any case', 'Dragon scimitar', 'SCIM dra', ['Dra', 'scim']],
  ['the longest term of a word', 'Dragon axe', 'd drag', ['Drag']],
  ['a word after punctuation', 'Anti-venom(4)', 'ven 4', ['ven', '4']],
  ['nothing inside a word', "Cook's assistant", 's', []],
  ['nothing for a query without letters or digits', 'Bones (noted)', '(.*', []],
])('highlights %s', async (_description, text, query, expectedMatches) => {
  const line = await renderLine(<HighlightedText text={text} query={query} />);

  expect(listMatches(line)).toEqual(expectedMatches);
  expect(line).toHaveTextContent(text);
});

test('the query defaults to that of the context', async () => {
  const line = await renderLine(
    <HighlightQueryContext value="ru">
      <HighlightedText text="Air rune" />
    </HighlightQueryContext>,
  );

  expect(listMatches(line)).toEqual(['ru']);
});

test('the text on each side of a match is one node', async () => {
  const line = await renderLine(<HighlightedText text="Bring a rune pouch with you" query="ru" />);

  expect(line.children).toHaveLength(3);
});
