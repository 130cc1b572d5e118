import { signInSchema, signUpSchema } from '@/domain/auth/schemas';

const credentials = { email: 'ada@example.com', password: 'long-enough' };

it('ignores the case and surrounding spaces of an email address', () => {
  const { email } = signInSchema.parse({ ...credentials, email: ' Ada@Example.COM ' });

  expect(email).toBe('ada@example.com');
});

it('accepts an apostrophe and a plus sign in an email address', () => {
  const result = signUpSchema.safeParse({ ...credentials, email: "o'brien+app@example.co.uk" });

  expect(result.success).toBe(true);
});

it('keeps the spaces in a password', () => {
  const { password } = signUpSchema.parse({ ...credentials, password: ' two words ' });

  expect(password).toBe(' two words ');
});

it('rejects a new password of seven characters', () => {
  expect(signUpSchema.safeParse({ ...credentials, password: '1234567' }).success).toBe(false);
});

it('accepts an existing password of six characters', () => {
  expect(signInSchema.safeParse({ ...credentials, password: '123456' }).success).toBe(true);
});
