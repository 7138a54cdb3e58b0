export const reportRoutes = { drawer: null, stack: null };
