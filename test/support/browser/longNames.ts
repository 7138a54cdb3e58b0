export const LONG_SITE_NAME =
  'Riverside International Conference and Exhibition Center, North Tower, Level 1–9';
export const LONG_ZONE_NAME =
  'Second floor accessible family restroom and changing area beside the east stairs';
export const LONG_PERSON_NAME =
  'María de los Ángeles Guadalupe Fernández de Córdoba y Villavicencio Santiesteban';
