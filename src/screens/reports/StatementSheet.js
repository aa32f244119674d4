export function StatementSheet() {
    return null;
}
