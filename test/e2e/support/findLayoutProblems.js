// Runs in the page, so it uses nothing outside its own body.

/** Returns a line for each unnamed control, cut-off amount and untranslated key on the screen. */
export function findLayoutProblems() {
    const isVisible = (element) =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]');
    const listVisible = (selector) => [...document.querySelectorAll(selector)].filter(isVisible);
    const controls = listVisible(
        'input, textarea, select, [role=button], [role=radio], [role=checkbox], [role=switch]',
    );
    const texts = listVisible('[dir=auto]');
    // An icon is a private-use character, which names nothing.
    const hasText = (element) => /[\p{L}\p{N}]/u.test(element.textContent);
    const isCutOff = (element) =>
        element.scrollWidth > element.clientWidth + 1 && element.clientWidth > 0;
    return [
        ...controls
            .filter((control) => !control.ariaLabel && !hasText(control))
            .map((control) => `unnamed control ${control.outerHTML.slice(0, 120)}`),
        ...texts
            .filter((text) => /[₺$€£]\d/.test(text.textContent) && isCutOff(text))
            .map((text) => `cut-off amount "${text.textContent}"`),
        ...texts
            .filter((text) => /^[a-z]\w+(\.[A-Za-z]\w{3,})+$|\{\{/.test(text.textContent))
            .map((text) => `untranslated "${text.textContent}"`),
    ];
}
