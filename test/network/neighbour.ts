// Another Art-Net program on Dapple's computer. It says when it has heard Dapple.
import { startReceiver } from '../support/receiver';

void startReceiver({ address: '0.0.0.0', port: 6454 }).then(({ frames }) => {
  console.error('listening');
  setInterval(() => frames.length > 0 && console.error('heard'), 50);
});
