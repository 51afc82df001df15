/** The app keeps other tabs and panels mounted. Like `getByRole`, these then find only what shows. */
export function restrictLocatorsToVisible(page) {
  for (const method of ['getByLabel', 'getByTestId', 'getByText']) {
    const locate = page[method].bind(page);
    page[method] = (...parameters) => locate(...parameters).filter({ visible: true });
  }
  return page;
}
