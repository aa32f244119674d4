import { CashBookScreen } from './CashBookScreen';
import { CashTransactionFormScreen } from './CashTransactionFormScreen';

export const CASH_ROUTES = {
    CashBook: CashBookScreen,
    CashTransactionForm: CashTransactionFormScreen,
};
