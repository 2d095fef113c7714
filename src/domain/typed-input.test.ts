import { parseDecimal } from './typed-input';

describe('parseDecimal', () => {
  it.each(['0.10', '０．１０', '0,10', '.1', ' 0.1 ', '0。10', '0,100'])('parses %j as 0.1', (text) => {
    expect(parseDecimal(text)).toBe(0.1);
  });

  it.each(['128,400', '128 400', '１２８，４００'])('parses the thousands separator in %j', (text) => {
    expect(parseDecimal(text)).toBe(128_400);
  });

  it.each(['', '.', '-1', '1e3', '0.1.0', 'abc'])('rejects %j', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});
