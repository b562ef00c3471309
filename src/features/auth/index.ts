export {CodeField} from './components/CodeField';
export {CodeScreen} from './screens/CodeScreen';
export {SignInScreen} from './screens/SignInScreen';
