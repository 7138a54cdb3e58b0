export const teamRoutes = { drawer: null, stack: null };
