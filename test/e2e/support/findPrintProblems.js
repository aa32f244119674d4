// Runs in a report's HTML. Returns a line for each page that is overfull or has a cut-off cell.

export function findPrintProblems() {
    return [...document.querySelectorAll('.page')].flatMap((page, index) => {
        const footer = page.querySelector('footer');
        const contentBottom = footer.previousElementSibling.getBoundingClientRect().bottom;
        const problems = [...page.querySelectorAll('th, td')]
            .filter((cell) => cell.scrollWidth > cell.clientWidth)
            .map((cell) => `"${cell.textContent}" is wider than its cell`);
        if (contentBottom > footer.getBoundingClientRect().top) {
            problems.push('the content reaches the footer');
        }
        if (page.scrollWidth > page.clientWidth) {
            problems.push('the content is wider than the page');
        }
        return problems.map((problem) => `page ${index + 1}: ${problem}`);
    });
}
