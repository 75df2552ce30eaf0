import './noEval';
import './spaceKey';
import './tableKeys';
import {createRoot} from 'react-dom/client';
import {App} from '../App';

const root = document.getElementById('root');
if (root) createRoot(root).render(<App />);
