import { emailSchema, registrationSchema } from './schemas';

it.each(['anna@example.com', 'a.b+tag@mail.example.com', 'info@müller.example'])(
  'accepts the address %j',
  (address) => expect(emailSchema.parse(address)).toBe(address),
);

it.each(['', 'anna', 'anna@example', 'anna b@example.com', 'anna@example.com.'])(
  'refuses the address %j',
  (address) => expect(emailSchema.safeParse(address).success).toBe(false),
);

it('trims an address', () => {
  expect(emailSchema.parse(' anna@example.com ')).toBe('anna@example.com');
});

it('does not trim a password', () => {
  expect(registrationSchema.shape.password.parse(' 123456 ')).toBe(' 123456 ');
});
