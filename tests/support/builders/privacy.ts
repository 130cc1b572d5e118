import type { Client } from '@/domain/privacy/schemas';

export function buildClient(overrides: Partial<Client> = {}): Client {
  return {
    id: 'client-1',
    name: 'Northwind',
    codeName: 'Client-A',
    aliases: [],
    formerNames: [],
    ...overrides,
  };
}
