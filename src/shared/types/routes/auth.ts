export type AuthRoutes = {
  SignIn: undefined;
  SignInCode: {email: string};
};
