function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).last().waitFor();
}

/** A state that is ready once `expectedText` shows, after the optional `interact(page)`. */
function defineState(name, query, expectedText, interact) {
  return {
    name,
    query,
    async prepare(page) {
      await interact?.(page);
      await waitForText(page, expectedText);
    },
  };
}

module.exports = { defineState };
