/** The list without the value if it was there, and with it otherwise. */
export function toggled<V>(list: readonly V[], value: V): V[] {
  return list.includes(value) ? list.filter((each) => each !== value) : [...list, value];
}
