/** Starts a listener and returns the function that stops it. After `onError` it is stopped. */
export type Subscription<Data> = (
  onData: (data: Data) => void,
  onError: (error: Error) => void,
) => () => void;

export function mapSubscription<Input, Output>(
  subscription: Subscription<Input>,
  convertData: (data: Input) => Output,
): Subscription<Output> {
  return (onData, onError) => subscription((data) => onData(convertData(data)), onError);
}

/** Emits the latest data of every subscription, once each of them has delivered. */
export function combineSubscriptions<Data>(
  subscriptions: Subscription<Data>[],
): Subscription<Data[]> {
  return (onData, onError) => {
    const dataByIndex = new Map<number, Data>();
    const emitWhenComplete = (): void => {
      if (dataByIndex.size === subscriptions.length) onData([...dataByIndex.values()]);
    };

    emitWhenComplete();
    const stopFunctions = subscriptions.map((subscription, index) =>
      subscription((data) => {
        dataByIndex.set(index, data);
        emitWhenComplete();
      }, onError),
    );
    return () => stopFunctions.forEach((stopListener) => stopListener());
  };
}
