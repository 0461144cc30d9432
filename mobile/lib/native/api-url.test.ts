import { checkedApiUrl } from './api-url';

it('lets a development build use plain HTTP', () => {
  expect(checkedApiUrl('http://localhost:3000/', { development: true })).toBe(
    'http://localhost:3000',
  );
});

it('refuses plain HTTP in a release build', () => {
  expect(() => checkedApiUrl('http://forms.example.test', { development: false })).toThrow(
    'https://',
  );
});
