export const DEMO_PASSWORD = 'wardmark-demo';

export const DEMO_LOGINS = [
  { name: 'Maya Reyes', description: 'Student', email: 'maya@lakeview.example' },
  { name: 'Jon Tran', description: 'Student, behind pace', email: 'jon@lakeview.example' },
  { name: 'Dana Okafor', description: 'Evaluator', email: 'dana@lakeview.example' },
  { name: 'Rosa Lind', description: 'Coordinator', email: 'rosa@lakeview.example' },
] as const;

/** The demo program's hospital. The fake location starts 30 m north of it. */
export const DEMO_SITE_COORDINATES = { lat: 41.8949, lng: -87.6214 };
