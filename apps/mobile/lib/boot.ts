// Runs before anything else, also when the system wakes the app with no screen.
import './background';
import './engine-zone';
