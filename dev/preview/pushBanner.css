.push-banner {
  position: fixed;
  top: max(8px, 50% - 414px);
  display: grid;
  width: min(374px, 100% - 16px);
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: light-dark(#ffffff, #252f42);
  box-shadow: 0 8px 32px rgb(11 15 25 / 30%);
  font: 14px/20px Inter-Regular;
  text-align: left;
  cursor: pointer;
}

.push-banner strong {
  font: 14px/20px Inter-SemiBold;
}
