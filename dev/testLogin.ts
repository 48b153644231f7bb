export const TEST_LOGIN = { email: 'test@sconce.example', password: 'night-light-2700' };
