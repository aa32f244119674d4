import { AdjustmentFormScreen } from './AdjustmentFormScreen';
import { EarningsScreen } from './EarningsScreen';
import { PayrollRunScreen } from './payroll/PayrollRunScreen';
import { RecalculationScreen } from './RecalculationScreen';
import { SettlementsScreen } from './SettlementsScreen';

export const EARNINGS_ROUTES = {
    Earnings: EarningsScreen,
    Settlements: SettlementsScreen,
    PayrollRun: PayrollRunScreen,
    AdjustmentForm: AdjustmentFormScreen,
    Recalculation: RecalculationScreen,
};
