import * as fc from 'fast-check';

import { LANGUAGES } from '@/constants/languages';

import { readGiftForm, toGiftForm } from './form';
import { linkReach } from './linkReach';

function read(field, typed) {
  const { details, errors } = readGiftForm({ title: 'Teapot', note: '', price: '', url: '', [field]: typed });
  return details ? details[field] : errors[field].key;
}

test.each([
  ['', null],
  ['0', 0],
  [' 45 ', 45],
  ['12,34', 12.34],
  ['12.34', 12.34],
  ['12,5', 12.5],
  [',5', 0.5],
  ['12.', 12],
  ['1200', 1200],
  ['1 200', 1200],
  ['1\u202f200,50', 1200.5],
  ['1,200.50', 1200.5],
  ['1.200,50', 1200.5],
  ['1,200,000', 1_200_000],
  ['１２．５', 12.5],
  ['1,200', 'gifts.error.priceAmbiguous'],
  ['1.200', 'gifts.error.priceAmbiguous'],
  ['1,200,50', 'gifts.error.price'],
  ['0.125', 'gifts.error.price'],
  ['12 50', 'gifts.error.price'],
  ['-5', 'gifts.error.price'],
  ['1e3', 'gifts.error.price'],
  ['€20', 'gifts.error.price'],
  ['.', 'gifts.error.price'],
  ['9'.repeat(400), 'gifts.error.priceHigh'],
])('the price “%s” reads as %s', (typed, expected) => expect(read('price', typed)).toBe(expected));

test('a price survives being edited in any language', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(...LANGUAGES), (cents, language) => {
      const gift = { title: 'Teapot', note: null, price: cents / 100, url: null };
      expect(readGiftForm(toGiftForm(gift, language)).details).toEqual(gift);
    }),
    { seed: 1 },
  );
});

test.each([
  [' https://shop.example/a?b=1 ', 'https://shop.example/a?b=1'],
  ['www.shop.example/teapot', 'https://www.shop.example/teapot'],
  ['javascript:alert(1)', 'gifts.error.url'],
  ['ana@mail.example', 'gifts.error.url'],
  ['the shop on the corner', 'gifts.error.url'],
  [`https://shop.example/${'a'.repeat(2000)}`, 'gifts.error.urlLong'],
])('link %#', (typed, expected) => expect(read('url', typed)).toBe(expected));

test('every wrong field gets its own error', () => {
  const { errors } = readGiftForm({ title: ' ', note: 'n'.repeat(1001), price: 'x', url: 'x' });
  expect(Object.keys(errors).sort()).toEqual(['note', 'price', 'title', 'url']);
});

test.each([
  ['device', ['localhost:8787', '127.0.0.1', '[::1]']],
  ['network', ['192.168.1.20:8787', '10.0.0.4', '172.31.0.1', 'laptop.local', 'laptop', '[fd00::1]']],
  ['internet', ['gifts.example.org', '172.32.0.1', '10.example.org', '[2001:db8::1]']],
])('links that reach the %s', (reach, hosts) => {
  expect(hosts.map((host) => linkReach(`http://${host}/l/abc`))).toEqual(hosts.map(() => reach));
});
