import { registerRootComponent } from 'expo';
import { isFramed } from './addresses';
import { Desk } from './panel/Desk';
import { PhoneApp } from './PhoneApp';
import './page.css';

registerRootComponent(isFramed ? PhoneApp : Desk);
