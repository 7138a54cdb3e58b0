export const accountRoutes = { drawer: null, stack: null };
