export function FormLocationInput() {
    return null;
}
