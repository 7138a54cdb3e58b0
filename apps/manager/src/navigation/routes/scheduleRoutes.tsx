export const scheduleRoutes = { drawer: null, stack: null };
