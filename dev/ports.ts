/** The loopback ports of `npm run dev`. */
export const DEV_PORTS = { expo: 8081, backend: 8790, gameServers: 8791 };

export const DEV_SUPPORT_EMAIL = 'support@runeside.example';
