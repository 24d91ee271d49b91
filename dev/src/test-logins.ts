/** The accounts that the seed creates. */
export const testLogins = {
  farmer: { contact: 'farmer@example.com', name: 'Demo Farmer', description: 'Cooperative farmer' },
  technician: {
    contact: 'technician@example.com',
    name: 'Demo Technician',
    description: "That farmer's technician",
  },
  independent: {
    contact: 'independent@example.com',
    name: 'Independent Demo Farmer',
    description: 'Independent farmer',
  },
  expert: { contact: 'expert@example.com', name: 'Demo Expert', description: 'Panel expert' },
  admin: { contact: 'admin@example.com', name: 'Demo Admin', description: 'Cooperative admin' },
} as const;
