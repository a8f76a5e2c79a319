import { toWebAddress } from './links';

test.each([
  ['https://shop.example/a', 'https://shop.example/a'],
  ['HTTP://shop.example', 'http://shop.example'],
  ['shop.example/scarf', 'https://shop.example/scarf'],
  ['Look at this: https://shop.example/a!', 'https://shop.example/a'],
])('"%s" opens %s', (link, expectedAddress) => {
  expect(toWebAddress(link)).toBe(expectedAddress);
});

test.each(['aisle 7', 'javascript:alert(1)', 'tel:5550100', 'file:///lists.db', ''])(
  '"%s" opens nothing',
  (link) => {
    expect(toWebAddress(link)).toBeNull();
  },
);
