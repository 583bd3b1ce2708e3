export function redDisc(side: number) {
  const data = new Uint8Array(side * side * 3).fill(255);
  for (let at = 0; at < side * side; at++) {
    const distance = Math.hypot((at % side) - side / 2, Math.floor(at / side) - side / 2);
    if (distance < (150 * side) / 512) data.set([200, 30, 30], at * 3);
  }
  return { data, width: side, height: side };
}
