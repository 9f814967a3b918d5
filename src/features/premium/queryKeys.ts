export const premiumQueryKeys = {
  access: ['premium', 'access'],
  status: ['premium', 'status'],
} as const;
