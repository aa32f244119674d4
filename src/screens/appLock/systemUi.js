// Android reports its own prompt, share sheet, file picker and permission dialogs as a move to the
// background. The app lock has to tell those from the user leaving the app.

const SYSTEM_UI_METHODS = {
    biometrics: ['authenticate'],
    documentPicker: ['pickFile'],
    locationSource: ['getCurrentLocation'],
    notifier: ['requestPermission'],
    shareSheet: ['shareFiles', 'shareText'],
};

/**
 * Returns `trackedAdapters`, and `consumeSystemUiCall()`, which is true if one of the calls above
 * is pending. It is true once for each call, so one that never settles cannot weaken the lock.
 */
export function trackSystemUi(adapters) {
    let isCallPending = false;

    function trackAdapter(adapter, methodNames) {
        const trackedAdapter = Object.create(adapter);
        for (const methodName of methodNames) {
            trackedAdapter[methodName] = async (...args) => {
                isCallPending = true;
                try {
                    return await adapter[methodName](...args);
                } finally {
                    isCallPending = false;
                }
            };
        }
        return trackedAdapter;
    }

    function consumeSystemUiCall() {
        const wasPending = isCallPending;
        isCallPending = false;
        return wasPending;
    }

    const trackedAdapters = { ...adapters };
    for (const [name, methodNames] of Object.entries(SYSTEM_UI_METHODS)) {
        trackedAdapters[name] = trackAdapter(adapters[name], methodNames);
    }
    return { trackedAdapters, consumeSystemUiCall };
}
