/** English and Spanish both have one form for 1 and one for the rest. */
export function counted(one: string, many: string) {
  const noun = (count: number) => (count === 1 ? one : many);
  return Object.assign((count: number) => `${count} ${noun(count)}`, {noun});
}
