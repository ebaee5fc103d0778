import './projects.css';
