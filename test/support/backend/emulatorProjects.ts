import { PROJECT_ID } from '../../../dev/environment';

// These tests clear their database, so each kind has a project of its own.
export const FUNCTIONS_TEST_PROJECT_ID = `${PROJECT_ID}-functions`;
export const RULES_TEST_PROJECT_ID = `${PROJECT_ID}-rules`;
