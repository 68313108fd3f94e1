import * as fc from 'fast-check';
import { emailSchema, signInCodeSchema } from '../../src/services/backendContract';

const PROPERTY_OPTIONS = { seed: 20270111 };

test('an address is normalised whatever its letter case and padding', async () => {
  const property = fc.property(fc.emailAddress(), (address) => {
    expect(emailSchema.validateSync(` ${address.toUpperCase()}\n`)).toBe(address.toLowerCase());
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('an address with a header or list separator is refused', async () => {
  const separator = fc.constantFrom('\r', '\n', ',', ';', ' ', '<', '>', '"', '\0');
  const property = fc.property(fc.emailAddress(), separator, (address, character) => {
    expect(emailSchema.isValidSync(`a${character}${address}`)).toBe(false);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a code keeps its leading zeros, with or without a separator', async () => {
  const digits = fc.stringMatching(/^\d{3}$/);
  const separator = fc.constantFrom('', ' ', '-', '\u00a0');
  const property = fc.property(digits, separator, digits, (first, character, second) => {
    expect(signInCodeSchema.validateSync(first + character + second)).toBe(first + second);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
