import { fireEvent, screen } from '@testing-library/react-native';

export function getSearchField() {
    return screen.getByLabelText('Search places');
}

export async function openSearch() {
    await fireEvent(getSearchField(), 'focus');
}

export async function typeQuery(query: string) {
    await openSearch();
    await fireEvent.changeText(getSearchField(), query);
}

/** Labels such as "Prielom, Rohatka, Pass, 2288 m, Slovakia", of the rows that are rendered. */
export function getResultLabels(): string[] {
    return screen.queryAllByTestId('search-result').map((row) => row.props.accessibilityLabel);
}

/** Searches for the displayed `name` of a point, and opens its sheet. */
export async function openPointBySearch(name: string) {
    await typeQuery(name);
    const [firstRow] = await screen.findAllByRole('button', { name: new RegExp(`^${name}, `) });
    await fireEvent.press(firstRow);
}
