export function LocationMap() {
    return null;
}
