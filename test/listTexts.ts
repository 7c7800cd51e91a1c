import { screen } from '@testing-library/react-native';

/** The matching texts from top to bottom. Recycled cells are not in that order in the tree. */
export function getListTexts(pattern: RegExp): string[] {
  return screen
    .queryAllByText(pattern)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(text => text.props.children);
}

function getCellIndex(element: typeof screen.root): number {
  return element.props.index ?? getCellIndex(element.parent!);
}
