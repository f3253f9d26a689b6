/** A value that notifies its subscribers on subscription and on each change. */
export class FakeSignal<Value> {
    private readonly listeners = new Set<(value: Value) => void>();

    constructor(public value: Value) {}

    subscribe(listener: (value: Value) => void) {
        this.listeners.add(listener);
        listener(this.value);
        return () => void this.listeners.delete(listener);
    }

    setValue(value: Value) {
        this.value = value;
        this.listeners.forEach((listener) => listener(value));
    }
}

export class FakeConnectivity extends FakeSignal<boolean> {
    async checkIsOnline() {
        return this.value;
    }
}
