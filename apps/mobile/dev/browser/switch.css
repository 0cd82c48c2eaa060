/* react-native-web's switch has a track and a thumb, which these rules draw as a phone does. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    background-color: white !important;
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
  }

  &:has(:checked) > :nth-child(2) {
    margin-left: -29px !important;
  }
}
