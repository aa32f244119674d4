// Moves the preview to the background or the foreground, which a browser calls its visibility.

export function setAppState({ page }, appState) {
    return page.evaluate(
        (value) => {
            Object.defineProperty(document, 'visibilityState', { value, configurable: true });
            document.dispatchEvent(new Event('visibilitychange'));
        },
        appState === 'active' ? 'visible' : 'hidden',
    );
}
