import { expect, test } from 'vitest';
import { buildMemberRows } from '@/components/invites/member-rows';

const members = [
  { id: 'first', name: 'Demo Farmer', phone: '+254712345678', email: null },
  { id: 'second', name: 'Second Demo Farmer', phone: null, email: 'second@example.com' },
].map((fields) => ({ ...fields, role: 'farmer', advisorId: 'technician' }));

test.each([
  ['', ['first', 'second']],
  ['+254 712 345678', ['first']],
  ['0712-345 678', ['first']],
  ['0713', []],
  [' FARMER second', ['second']],
  ['second@', ['second']],
])('the query %j finds %j', (query, expectedIds) => {
  expect(buildMemberRows(members, query).flatMap((row) => row.id ?? [])).toEqual(expectedIds);
});
