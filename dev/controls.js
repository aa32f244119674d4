// The controls beside the phone frame: they load data and set the mode of each fake.

const frame = document.querySelector('iframe');
const panel = document.querySelector('aside');

function loadApp(extraParameters = {}) {
    const parameters = new URLSearchParams(location.search);
    Object.entries(extraParameters).forEach(([name, value]) => parameters.set(name, value));
    frame.src = `./app.html?${parameters}`;
}

/** A mode goes into the address too, so that it holds from the next launch. */
function createModeControl(name, fake) {
    const select = document.createElement('select');
    select.append(...fake.modes.map((mode) => new Option(mode, mode, false, mode === fake.mode)));
    select.addEventListener('change', () => {
        fake.mode = select.value;
        const url = new URL(location.href);
        url.searchParams.set(name, select.value);
        history.replaceState(null, '', url);
    });
    const label = document.createElement('label');
    label.append(name, select);
    return label;
}

window.addEventListener('previewStarted', () => {
    const fakes = Object.entries(frame.contentWindow.previewAdapters).filter(
        ([, fake]) => fake.modes,
    );
    panel.querySelectorAll('label').forEach((label) => label.remove());
    panel.append(...fakes.map(([name, fake]) => createModeControl(name, fake)));
});

panel.querySelectorAll('button').forEach((button) => {
    button.addEventListener('click', () => loadApp({ data: button.dataset.ledger }));
});

loadApp();
