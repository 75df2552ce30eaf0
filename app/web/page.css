html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

.icon {
  flex-shrink: 0;
  font-family: MaterialDesignIcons;
  font-weight: normal;
  text-align: start;
  user-select: none;
}
