export const issueRoutes = { drawer: null, stack: null };
