// Picks a preset of periodPresets.js in the screen's period chip.
import { matchFieldName } from './steps';

export async function choosePeriod(app, preset) {
    await app.tap(matchFieldName(app.t('common.period')));
    await app.tap(app.t(`terms.period.${preset}`));
}
