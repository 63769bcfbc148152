/** Works `build` out once for each object, and lets go of the answer with the object. */
export function oncePer<Key extends object, Value>(build: (key: Key) => Value): (key: Key) => Value {
  const answers = new WeakMap<Key, Value>();
  return (key) => {
    let answer = answers.get(key);
    if (answer === undefined) answers.set(key, (answer = build(key)));
    return answer;
  };
}

export function oncePerPair<First extends object, Second extends object, Value>(
  build: (first: First, second: Second) => Value,
): (first: First, second: Second) => Value {
  const withFirst = oncePer((first: First) => oncePer((second: Second) => build(first, second)));
  return (first, second) => withFirst(first)(second);
}
